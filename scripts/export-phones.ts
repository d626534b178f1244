import { main } from './bootstrap/run.js';
import { exportApp } from './build/expo';

// React Native's Hermes compiler is slow, and has no build for Linux on Arm.
const compiles = process.env.RELEASE && !(process.platform === 'linux' && process.arch === 'arm64');
const bytecode = compiles ? [] : ['--no-bytecode', '--no-minify'];

await main(async () => {
  await exportApp('phones', ['--platform', 'ios', '--platform', 'android', ...bytecode]);
});
