import { z } from 'zod';

// Not a link, so that no camera app puts the code in a browser's history.
const inviteQrSchema = z.object({ version: z.literal(1), server: z.string(), code: z.string() });

export function writeInviteQr(server: string, code: string): string {
  return JSON.stringify({ version: 1, server, code } satisfies z.infer<typeof inviteQrSchema>);
}

/** Any QR code that is not an invite is taken as the server's address. */
export function readServerQr(text: string): { server: string; code?: string } {
  try {
    return inviteQrSchema.parse(JSON.parse(text));
  } catch {
    // The code that the server prints leads to its one unencrypted page.
    return { server: text.replace(/^http(:\/\/[^/]+)\/phone$/, 'https$1') };
  }
}
