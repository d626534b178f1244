const { execFile } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { promisify } = require('node:util');

/** Runs Tailwind for each system, as NativeWind has Metro do. `app.tsx` gives the result to the screens. */
module.exports = async () => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'clinic-photos-styles-'));
  process.env.PHONE_STYLES = folder;
  process.once('exit', () => fs.rmSync(folder, { recursive: true }));
  const compile = (system) =>
    promisify(execFile)(
      process.execPath,
      [require.resolve('tailwindcss/lib/cli.js'), '-i', 'global.css', '-o', path.join(folder, `${system}.css`)],
      { cwd: path.join(__dirname, '../..'), env: { ...process.env, NATIVEWIND_OS: system } },
    );
  await Promise.all(['ios', 'android'].map(compile));
};
