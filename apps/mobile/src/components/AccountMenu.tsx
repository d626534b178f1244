import { roleCan } from '@clinic-photos/domain';
import type { Engine } from '@clinic-photos/sync';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useCan, useEngine, useSessionUser } from '@/engine';
import { hasDrafts } from '@/engine/resume';
import { allSaved } from '@/engine/unsaved-work';
import { usePasskey } from '@/hooks/usePasskey';
import { showShortcuts } from '@/keyboard/ShortcutList';
import { host } from '@/platform/host';
import { useIsWide } from '@/theme';
import { ActionSheet } from './ActionSheet';
import { Avatar } from './Avatar';
import { ChangePasswordDialog } from './ChangePasswordDialog';
import { confirm, type Question } from './confirm';
import { errorMessage } from './error-message';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { ROLE_NAMES } from './role-names';
import { toast } from './toast';

const DROP_DRAFT = {
  title: 'A form has not been saved',
  message: 'Signing out discards what was typed in it.',
  confirmLabel: 'Discard',
  destructive: true,
  showsWhenLocked: true,
};

const BRIEF_WAIT_MS = 1500;

/** Asks afresh, since the server may have gone a moment ago. */
async function serverAnswers({ status, session }: Engine): Promise<boolean> {
  if (!status.getState().online) return false;
  const silence = new Promise((_answer, fail) => setTimeout(fail, BRIEF_WAIT_MS));
  return Promise.race([session.health(), silence]).then(
    () => true,
    () => false,
  );
}

async function warningFor(engine: Engine): Promise<Pick<Question, 'title' | 'message' | 'cancelLabel'> | null> {
  const { session, unsentCount } = engine.status.getState();
  const unsent = 'Unsent work stays on this device, encrypted, and is sent when the app can reach the server.';
  if ('user' in session && roleCan(session.user.role, 'readCharts') && !(await serverAnswers(engine))) {
    const closed = `Signing in needs the server. Until it is back, nobody can open charts or take photos on this device, not even ${session.user.displayName}.`;
    const message = unsentCount > 0 ? `${closed} ${unsent}` : closed;
    return { title: 'The server cannot be reached', message, cancelLabel: 'Stay signed in' };
  }
  if (unsentCount === 0) return null;
  return {
    title: `${unsentCount === 1 ? '1 item has' : `${unsentCount} items have`} not been sent yet`,
    message: unsent,
  };
}

/** Asks first while work exists only on this device, or nobody could sign in again. */
export async function signOut(engine: Engine): Promise<void> {
  await allSaved();
  if (hasDrafts() && !(await confirm(DROP_DRAFT))) return;
  const warning = await warningFor(engine);
  if (warning && !(await confirm({ ...warning, confirmLabel: 'Sign out', showsWhenLocked: true }))) return;
  try {
    // A stored draft would come back at this user's next sign-in.
    if (hasDrafts()) await engine.drafts.write(null);
    await engine.session.signOut();
  } catch (error) {
    toast(errorMessage(error), 'error');
  }
}

export function AccountMenu(): ReactElement {
  const engine = useEngine();
  const user = useSessionUser();
  const navigation = useNavigation();
  const canRead = useCan('readCharts');
  const canFile = useCan('writeCharts');
  const canCreateBridges = useCan('createBridges');
  const wide = useIsWide();
  const passkey = usePasskey();
  const turnTo = passkey.state === 'on' ? 'off' : passkey.state === 'off' && 'on';
  const [open, setOpen] = useState(false);
  const [changesPassword, setChangesPassword] = useState(false);
  return (
    <>
      <IconButton icon="person-circle-outline" label="Account" onPress={() => setOpen(true)} />
      <ActionSheet
        visible={open}
        title="Account"
        onClose={() => setOpen(false)}
        actions={[
          ...(canRead
            ? [
                {
                  label: 'Uploads',
                  icon: 'cloud-upload-outline',
                  onPress: () => navigation.navigate('Uploads'),
                } as const,
              ]
            : []),
          ...(canFile
            ? [
                {
                  label: 'Needs filing',
                  icon: 'file-tray-outline',
                  onPress: () => navigation.navigate('NeedsFiling'),
                } as const,
              ]
            : []),
          ...(canCreateBridges
            ? [
                {
                  label: 'Folder or PACS bridge',
                  icon: 'git-network-outline',
                  onPress: () => navigation.navigate('NewBridge'),
                } as const,
              ]
            : []),
          ...(wide && host.hearsKeyboard
            ? [{ label: 'Keyboard shortcuts', icon: 'keypad-outline', onPress: showShortcuts } as const]
            : []),
          ...(turnTo
            ? [
                {
                  label: `Turn ${turnTo} face or fingerprint unlock`,
                  icon: 'finger-print-outline',
                  onPress: () => passkey.turn(turnTo),
                } as const,
              ]
            : []),
          { label: 'Change password', icon: 'key-outline', onPress: () => setChangesPassword(true) },
          { label: 'Lock', icon: 'lock-closed-outline', onPress: () => engine.session.lock() },
          { label: 'Sign out', icon: 'log-out-outline', destructive: true, onPress: () => signOut(engine) },
        ]}
      >
        <ListRow
          title={user.displayName}
          subtitle={`${ROLE_NAMES[user.role]} · ${user.clinicName}`}
          leading={<Avatar name={user.displayName} size={48} />}
          className="mx-4 mb-2 min-h-[72px] rounded-card bg-fill/50"
        />
      </ActionSheet>
      {changesPassword && <ChangePasswordDialog onClose={() => setChangesPassword(false)} />}
    </>
  );
}
