import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { Button } from './Button';
import { toast } from './toast';

/** `name` says what the text is, such as "code". */
export function CopyButton({ text, name }: { text: string; name: string }): ReactElement {
  async function copy(): Promise<void> {
    if (await setStringAsync(text)) toast(`${name.charAt(0).toUpperCase()}${name.slice(1)} copied`);
    else toast(`The ${name} could not be copied. Select it and copy it by hand.`, 'error');
  }

  return <Button label={`Copy ${name}`} icon="copy-outline" variant="tinted" onPress={copy} />;
}
