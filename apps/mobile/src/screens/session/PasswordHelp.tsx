import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';

const RESTORED =
  'Once the server has been restored from a backup, everyone needs a new code, and every device a new approval.';
const ONLY_ADMIN = 'An admin who has nobody to ask chooses “Recover admin access”';
const ADVICE = {
  signIn: `Ask an admin for a reset code, and choose “Use an invite code”. ${ONLY_ADMIN}.\n\n${RESTORED}`,
  lock: `Ask an admin for a reset code. Then choose “Change user” and “Use an invite code”, within reach of the server. Unsent photos are kept. ${ONLY_ADMIN} there.\n\n${RESTORED}`,
};

export function PasswordHelp({ screen }: { screen: keyof typeof ADVICE }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label="Forgot your password?"
        variant="plain"
        size="small"
        aria-expanded={isOpen}
        className="mt-2 self-center"
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <Notice message={ADVICE[screen]} />}
    </>
  );
}
