import { execFileSync } from 'node:child_process';

export interface ExpoModule {
  readonly packageName: string;
  /** Apple only. */
  readonly modules?: readonly { readonly class: string }[];
  /** Android only. */
  readonly projects?: readonly {
    readonly sourceDir: string;
    readonly modules: readonly { readonly classifier: string }[];
  }[];
}

interface ReactNativeConfig {
  readonly dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

function runAutolinking(command: string, platform: string): unknown {
  const commandLine = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync('npx', commandLine, { encoding: 'utf8' }));
}

export function resolveExpoModules(platform: 'apple' | 'android'): ExpoModule[] {
  return (runAutolinking('resolve', platform) as { modules: ExpoModule[] }).modules;
}

/** The Gradle project directory of every Expo module and React Native library. */
export function listAndroidLibraryDirectories(): string[] {
  const { dependencies } = runAutolinking('react-native-config', 'android') as ReactNativeConfig;
  return [
    ...resolveExpoModules('android').flatMap(({ projects = [] }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}
