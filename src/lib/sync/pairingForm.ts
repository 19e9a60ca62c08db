import { z } from 'zod';
import { parseServerUrl } from './serverUrl';

const CODE_LENGTH = 8;
const MAX_DEVICE_NAME_LENGTH = 100;

const serverUrlSchema = z
  .string()
  .transform(parseServerUrl)
  .pipe(z.string('Enter an address such as 192.168.1.5:8484'));

const deviceNameSchema = z
  .string()
  .transform((name) => name.replace(/\s+/g, ' ').trim())
  .pipe(
    z
      .string()
      .min(1, 'Enter a name')
      .max(MAX_DEVICE_NAME_LENGTH, `Use at most ${MAX_DEVICE_NAME_LENGTH} characters`),
  );

export const pairingRequestSchema = z.object({
  serverUrl: serverUrlSchema,
  code: z
    .string()
    .transform((code) => code.normalize('NFKC').replace(/[^a-z\d]/gi, ''))
    .pipe(z.string().length(CODE_LENGTH, `A code has ${CODE_LENGTH} letters and digits`)),
  deviceName: deviceNameSchema,
});

export type PairingRequest = z.output<typeof pairingRequestSchema>;
