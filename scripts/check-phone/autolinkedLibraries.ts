import { once } from 'es-toolkit';
import { runReactNativeCli } from './commands';

export interface AutolinkedLibrary {
  root: string;
  platforms: {
    ios: { podspecPath: string } | null;
    android: { sourceDir: string; libraryName?: string } | null;
  };
}

/** Returns the libraries that CocoaPods and Gradle link, by package name. */
export const getAutolinkedLibraries = once((): Record<string, AutolinkedLibrary> => {
  return JSON.parse(runReactNativeCli(['config'])).dependencies;
});
