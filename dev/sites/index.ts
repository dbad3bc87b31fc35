import express from 'express';

/** Local stand-ins for other people's web sites, served on the stack's `sites` port. */
export const sites = express();
