import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runExpo } from './expo';

interface ExpoLinks {
  modules: { projects: { name: string; sourceDir: string; modules: { classifier: string }[] }[] }[];
  configuration?: { buildFromSource?: string[] };
}

interface ReactNativeLinks {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

const ask = async <Answer>(command: string): Promise<Answer> =>
  JSON.parse(await runExpo('autolinking', [command, '--platform', 'android', '--json']));

/** The Gradle projects that the Android build would link. */
export async function findLinks() {
  const [expo, { dependencies }] = await Promise.all([
    ask<ExpoLinks>('resolve'),
    ask<ReactNativeLinks>('react-native-config'),
  ]);
  const projects = [
    ...expo.modules.flatMap((module) => module.projects),
    ...Object.entries(dependencies).map(([name, { platforms }]) => ({ ...platforms.android, name, modules: [] })),
  ];
  return { projects, builtFromSource: expo.configuration?.buildFromSource ?? [] };
}

export type Links = Awaited<ReturnType<typeof findLinks>>;

function linked({ projects }: Links, name: string) {
  const project = projects.find((each) => each.name === name);
  assert(project, `${name} is not linked.`);
  return project;
}

export const kotlinFileOf = (sourceDir: string, className: string) =>
  join(sourceDir, 'src/main/java', `${className.replaceAll('.', '/')}.kt`);

export function checkAutolinking(links: Links) {
  const { sourceDir, modules } = linked(links, 'hardware');
  assert(modules[0], 'The hardware module names no class.');
  assert(existsSync(kotlinFileOf(sourceDir, modules[0].classifier)), `${modules[0].classifier} has no file.`);
  assert(!links.projects.some(({ name }) => name.includes('nozbe')), "WatermelonDB's native code must not be linked.");
  return `${links.projects.length} projects`;
}

export function checkOfflinePatch(links: Links) {
  const { name, sourceDir } = linked(links, 'expo-background-task');
  const scheduler = kotlinFileOf(sourceDir, 'expo.modules.backgroundtask.BackgroundTaskScheduler');
  const constraints = readFileSync(scheduler, 'utf8').match(/setRequire\w+\(.*\)/g);
  assert(
    constraints?.join() === 'setRequiredNetworkType(NetworkType.NOT_REQUIRED)',
    `${name} is not patched, so it would wait for a network. Run: npx patch-package`,
  );
  assert(links.builtFromSource.includes(name), `${name} must be under buildFromSource, or its patch does nothing.`);
}
