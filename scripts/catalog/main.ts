import {parseArgs} from 'node:util';
import {getErrorMessage} from '../../src/domain/errors/errorMessages';
import {buildCatalog, writeCatalogFiles} from './buildCatalog';
import {getTotalByteCount} from './catalogFiles';

try {
  const {source, output} = parseArgs({
    options: {source: {type: 'string', default: 'catalog'}, output: {type: 'string', default: 'dist/catalog'}},
  }).values;
  const files = buildCatalog(source);
  writeCatalogFiles(files, output);
  console.log(`Wrote ${files.size} files (${getTotalByteCount(files)} bytes) to ${output}`);
} catch (error) {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
}
