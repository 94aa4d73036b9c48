import {runExpoCli} from './runExpoCli';

process.exitCode = runExpoCli(['start', 'dev', ...process.argv.slice(2)]);
