import {REPORT_REASONS} from '@nightjar/domain';
import {z} from 'zod';
import {idSchema} from '../../http/schemas';

export const newReportSchema = z
  .object({
    userId: idSchema,
    messageId: idSchema.optional().meta({
      description:
        'A message or photo from userId; omit it to report the person',
    }),
    reason: z.enum(REPORT_REASONS),
  })
  .meta({id: 'NewReport'});

export type NewReport = z.infer<typeof newReportSchema>;
