// Ruff's WebAssembly build, so that checking the training code needs no Python.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { type Diagnostic, PositionEncoding, Workspace } from '@astral-sh/ruff-wasm-nodejs';
import { parse } from 'smol-toml';
import { z } from 'zod';

const FOLDER = 'engine/training';

const project = parse(readFileSync(path.join(FOLDER, 'pyproject.toml'), 'utf8'));
const { tool } = z.object({ tool: z.object({ ruff: z.unknown() }) }).parse(project);
const ruff = new Workspace(tool.ruff, PositionEncoding.Utf16);

function faultsIn(file: string): string[] {
  const source = readFileSync(file, 'utf8');
  const faults = (ruff.check(source) as Diagnostic[]).map(
    ({ code, message, start_location: at }) => `${file}:${at.row} ${code ?? ''} ${message}`,
  );
  const formatted = ruff.format(source);
  if (formatted === source) return faults;
  if (!process.argv.includes('--write')) return [...faults, `${file} needs formatting (--write)`];
  writeFileSync(file, formatted);
  return faults;
}

const faults = readdirSync(FOLDER, { recursive: true, encoding: 'utf8' })
  .filter(name => name.endsWith('.py'))
  .flatMap(name => faultsIn(path.join(FOLDER, name)));
faults.forEach(fault => console.error(fault));
process.exitCode = faults.length > 0 ? 1 : 0;
