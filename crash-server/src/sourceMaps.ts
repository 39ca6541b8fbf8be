import { decodedMappings, FlattenMap, originalPositionFor, sourceContentFor } from '@jridgewell/trace-mapping';
import type { TraceMap } from '@jridgewell/trace-mapping';
import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { type Frame, parseFrame } from './stack';
import type { Database, ReportRow } from './store/schema';
import { storable } from './store/text';

const MAX_MAP_BYTES = 64 * 1024 * 1024;
const ANDROID_BUNDLE = 'index.android.bundle';
const MAX_MAPS_HELD = 3;

export interface StackLine {
  /** As the report has it. */
  text: string;
  source?: { name: string; file: string; line: number; column: number; inLibrary: boolean; code?: string };
}

function parseMap(text: string): TraceMap {
  const map = new FlattenMap(text);
  if (map.version !== 3 || decodedMappings(map).length === 0) throw new Error('it has no version 3 mappings');
  return map;
}

export function sourceMapRoutes(db: Database) {
  return new Hono().put(
    '/v1/source-maps/:version/:bundle?',
    bodyLimit({
      maxSize: MAX_MAP_BYTES,
      onError: (c) => c.json({ error: `A source map may be at most ${MAX_MAP_BYTES} bytes.` }, 413),
    }),
    async (c) => {
      const text = await c.req.text();
      try {
        parseMap(text);
      } catch (error) {
        return c.json({ error: `The body is not a source map: ${(error as Error).message}` }, 400);
      }
      const key = {
        app_version: storable(c.req.param('version')),
        bundle: storable(c.req.param('bundle') ?? ANDROID_BUNDLE),
      };
      const content = { upload_id: crypto.randomUUID(), text };
      await db
        .insertInto('source_maps')
        .values({ ...key, ...content })
        .onConflict((conflict) =>
          conflict
            .columns(['app_version', 'bundle'])
            .doUpdateSet((eb) => ({ upload_id: eb.ref('excluded.upload_id'), text: eb.ref('excluded.text') })),
        )
        .execute();
      return c.json({ appVersion: key.app_version, bundle: key.bundle }, 201);
    },
  );
}

function trace(map: TraceMap, { name, position }: Required<Frame>): StackLine['source'] {
  if (position.line < 1 || position.column < 0) return undefined;
  const { source, line, column } = originalPositionFor(map, position);
  if (source === null) return undefined;
  const inLibrary = source.includes('node_modules/');
  const code = inLibrary ? undefined : sourceContentFor(map, source)?.split('\n', line)[line - 1];
  return {
    name,
    file: source.replace(/^\//, ''),
    line,
    column: column + 1,
    inLibrary,
    code: code?.trim().slice(0, 300),
  };
}

/** Maps stacks when they are shown, so a source map may be uploaded after its reports. */
export class StackMapper {
  /** By upload id, so that a map replaced through another copy of the server is not used. */
  private readonly held = new Map<string, TraceMap>();

  constructor(private readonly db: Database) {}

  async map({ app_version, stack }: ReportRow): Promise<StackLine[]> {
    const uploads = await this.db
      .selectFrom('source_maps')
      .select(['bundle', 'upload_id'])
      .where('app_version', '=', app_version)
      .execute();
    const lines: StackLine[] = [];
    for (const text of stack.split('\n').filter((line) => line.trim())) {
      const { name = '', position } = parseFrame(text) ?? {};
      const upload = uploads.find(({ bundle }) => bundle === position?.file);
      const source = upload && position && trace(await this.load(upload.upload_id), { name, position });
      lines.push({ text: text.trim(), source });
    }
    return lines;
  }

  private async load(uploadId: string): Promise<TraceMap> {
    const query = this.db.selectFrom('source_maps').select('text').where('upload_id', '=', uploadId);
    const map = this.held.get(uploadId) ?? parseMap((await query.executeTakeFirstOrThrow()).text);
    this.held.set(uploadId, map);
    if (this.held.size > MAX_MAPS_HELD) this.held.delete(this.held.keys().next().value!);
    return map;
  }
}
