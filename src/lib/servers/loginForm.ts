import { z } from 'zod';
import type { SmbCredentials } from '../../platform/smb';
import { parseServerAddress } from './address';

const MAX_FIELD_LENGTH = 256;
const limitedText = z.string().max(MAX_FIELD_LENGTH, `Use at most ${MAX_FIELD_LENGTH} characters.`);

export const addressFormSchema = z.object({
  address: z.string().transform((text, context) => {
    const result = parseServerAddress(text);
    if ('address' in result) return result.address;
    context.addIssue({ code: 'custom', message: result.error });
    return z.NEVER;
  }),
});

/** Connect and Edit Server share it; Connect fills in `address` and `displayName` itself. */
export const loginFormSchema = addressFormSchema
  .extend({
    displayName: limitedText.trim().min(1, 'Enter a name for this server.'),
    isGuest: z.boolean(),
    username: limitedText,
    password: limitedText,
    domain: limitedText,
  })
  .refine(({ isGuest, username }) => isGuest || splitAccountName(username).username !== '', {
    path: ['username'],
    message: 'Enter your username, or connect as a guest.',
  })
  .transform(({ address, displayName, ...account }) => ({
    displayName,
    host: address.host,
    port: address.port,
    credentials: createCredentials(account),
  }));

export type LoginFormValues = z.input<typeof loginFormSchema>;
export type LoginFormResult = z.output<typeof loginFormSchema>;

/** Splits `HOME\media` or `HOME/media`. An e-mail address is a whole username. */
export function splitAccountName(text: string): { username: string; domain: string | null } {
  const match = /^([^\\/]*)[\\/]+(.*)$/.exec(text);
  if (!match) return { username: text.trim(), domain: null };
  return { username: match[2]?.trim() ?? '', domain: match[1]?.trim() || null };
}

function createCredentials(account: {
  isGuest: boolean;
  username: string;
  password: string;
  domain: string;
}): SmbCredentials {
  if (account.isGuest) return { isGuest: true };
  const { username, domain } = splitAccountName(account.username);
  return {
    isGuest: false,
    username,
    password: account.password,
    domain: domain ?? (account.domain.trim() || null),
  };
}

export const shareFormSchema = z.object({
  // People paste `\\nas\Media` or `/Media/` as well as `Media`.
  name: limitedText
    .trim()
    .transform((text) => {
      const result = /^(\\\\|\/\/|smb:)/i.test(text) ? parseServerAddress(text) : null;
      if (result && 'address' in result) return result.address.share ?? '';
      return text.replace(/^[\\/]+|[\\/]+$/g, '');
    })
    .pipe(
      z
        .string()
        .min(1, 'Enter the name of a share.')
        .regex(/^[^\\/]*$/, 'Enter only the share, without the folders in it.'),
    ),
});
