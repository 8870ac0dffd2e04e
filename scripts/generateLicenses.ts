import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../package.json';

function findCopyright(directory: string): string | null {
  const fileName = readdirSync(directory).find(name => /^licen[cs]e/i.test(name));
  const text = fileName ? readFileSync(join(directory, fileName), 'utf8') : '';
  return (
    /^\s*(Copyright (\(c\)|©|\d).*)$/im
      .exec(text)?.[1]
      ?.replace(/\s*[<(][^<(]*[@/].*$/, '')
      .trim() ?? null
  );
}

const licenses = Object.keys(dependencies).map(name => {
  const directory = join('node_modules', name);
  const { license = null } = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8')) as {
    license?: string;
  };
  return { name, license, copyright: findCopyright(directory) };
});

writeFileSync('src/assets/licenses.json', `${JSON.stringify(licenses, null, 2)}\n`);
