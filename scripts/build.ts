import { allSteps, main, StepFailed } from './bootstrap/run.js';
import { buildIfChanged } from './build/inputs';
import { serverBuild } from './build/server';
import { webBuild } from './build/web';

await main(async () => {
  const [only] = process.argv.slice(2);
  const steps = [serverBuild, webBuild].filter(({ name }) => only === undefined || name === only);
  if (steps.length === 0) throw new StepFailed('Usage: npm run build [server|web]');
  await allSteps(steps.map(buildIfChanged));
});
