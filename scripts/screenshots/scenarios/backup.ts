import {strToU8} from 'fflate';
import {buildBackupZip, HOUSEHOLD_RECORDS, LIMIT_RECORDS, restoreRecords} from '../sampleData';
import type {Scenario} from '../scenario';

export const backupScenario: Scenario = {
  run: async ({app, t, capture}) => {
    await restoreRecords(app, HOUSEHOLD_RECORDS);
    await app.openSettings();
    await app.tap(t('settings.backUp'));
    await capture('start');
    await app.setFault('databaseStall');
    await app.tap(t('backup.create'));
    await capture('creating');
    await app.setFault(null);
    await app.waitForText(t('backup.readyTitle'));
    await capture('ready');
    await app.goBack();

    await app.tap(t('settings.restore'));
    await capture('restore-start');
    await app.pickFile(t('restore.pick'), strToU8('This text file is not a backup.'));
    await app.waitForText(t('restore.refusedTitle'));
    await capture('restore-refused');
    // Both sets of records fill Monday's lunch, so the report lists a skipped dish.
    await app.pickFile(t('restore.pickAnother'), buildBackupZip(LIMIT_RECORDS));
    await capture('restore-preview');
    await app.tap(t('restore.confirm'));
    await app.waitForText(t('restore.doneTitle'));
    await capture('restore-report');
  },
};
