import path from 'node:path';
import express from 'express';
import { sampleShop } from './shop';

/** Local stand-ins for other people's web sites, served on the stack's `sites` port. */
export const sites = express();
sites.use('/shop', sampleShop);
sites.use('/video', express.static(path.join(import.meta.dirname, 'video')));
