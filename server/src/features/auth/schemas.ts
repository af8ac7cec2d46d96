import {z} from 'zod';
import {createTextSchema, e164PhoneSchema} from '../../http/schemas.js';

const languageSchema = z.enum(['en', 'ar']).meta({id: 'Language'});

export const codeRequestSchema = z
  .object({phone: e164PhoneSchema, language: languageSchema.optional()})
  .meta({id: 'CodeRequest'});

export const verifyRequestSchema = z
  .object({phone: e164PhoneSchema, code: z.string().regex(/^\d{6}$/, 'must be 6 digits')})
  .meta({id: 'VerifyRequest'});

export const sessionSchema = z.object({token: z.string()}).meta({id: 'Session'});

export const socketAuthSchema = z.object({sessionToken: z.string(), pushToken: createTextSchema(200).min(1)});

export type Language = z.infer<typeof languageSchema>;
export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;
export type Session = z.infer<typeof sessionSchema>;
