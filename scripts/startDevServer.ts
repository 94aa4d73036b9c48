import {runExpoCli} from './runExpoCli';

process.exitCode = runExpoCli(['start', ...process.argv.slice(2)]);
