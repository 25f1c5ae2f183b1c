import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = path.join(__dirname, '../dist/_expo/static/js');
const NON_RELEASE_SOURCE = /(^|\/)(dev|test|e2e)\/|\.test\.tsx?$/;

function checkBundle(platform: string): void {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const bundleName = readdirSync(directory).find((fileName) => fileName.endsWith('.hbc'));
  if (!bundleName) throw new Error(`${directory} holds no Hermes bytecode`);

  const bundlePath = path.join(directory, bundleName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const ownSources = sources.filter((source) => !source.includes('node_modules/'));
  const forbiddenSources = ownSources.filter((source) => NON_RELEASE_SOURCE.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} release contains ${forbiddenSources.join(', ')}`);

  const { size } = statSync(bundlePath);
  console.log(
    `${platform}: ${size} bytes of bytecode, ${ownSources.length} source files, none from dev/ or test/`,
  );
}

checkBundle('ios');
checkBundle('android');
