import { buildIfChanged } from '../../../../scripts/build/inputs';
import { serverBuild } from '../../../../scripts/build/server';

/** Tests run the built command, which starts several times sooner than its source. */
export default () => buildIfChanged(serverBuild);
