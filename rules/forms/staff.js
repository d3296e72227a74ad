import { z } from 'zod';
import { optional, text, whole } from './fields.js';

const note = text(500);

export const noteForm = z.object({ note: optional(note) });

/** The console refuses nobody without saying why, and records no transfer without its reference. */
export const requiredNoteForm = z.object({ note });

export const clockForm = z.object({ days: whole(1, 365) });
