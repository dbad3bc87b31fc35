import { mergeConfig } from 'vite';
import preview from '../../app/vite.config.mjs';

export default mergeConfig(preview, { root: import.meta.dirname, server: { port: 5174 } });
