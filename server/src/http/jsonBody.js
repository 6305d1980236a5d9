import express from 'express';
import { MAX_JSON_BYTES } from '../limits.js';

export const parseJsonBody = express.json({ limit: MAX_JSON_BYTES });
