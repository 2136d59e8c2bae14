import { parseServerAddress } from '@gaugelark/core/address/serverAddress';
import { z } from 'zod';

/** Turns what was typed into the server's origin. An issue's message is the problem's code. */
export const serverFormSchema = z.object({
  address: z.string().transform((text, context) => {
    const address = parseServerAddress(text);
    if (address.ok) return address.url;
    context.addIssue({ code: 'custom', message: address.problem });
    return z.NEVER;
  }),
});
