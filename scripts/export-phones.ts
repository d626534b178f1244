import { main } from './bootstrap/run.js';
import { exportApp } from './build/expo';

// React Native's Hermes compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

await main(async () => {
  await exportApp('phones', ['--platform', 'ios', '--platform', 'android', ...bytecode]);
});
