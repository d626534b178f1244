import { main } from './bootstrap/run.js';
import { exportApp } from './build/expo';

// React Native's Hermes compiler is slow, and has no build for Linux on Arm.
const compiles = process.env.RELEASE && !(process.platform === 'linux' && process.arch === 'arm64');
const bytecode = compiles ? [] : ['--no-bytecode', '--no-minify'];
// Each system takes minutes. Every run of the phone tests loads the whole app for iOS.
const systems = process.env.RELEASE ? ['ios', 'android'] : ['android'];

await main(async () => {
  await exportApp('phones', [...systems.flatMap((system) => ['--platform', system]), ...bytecode]);
});
