import {useMutation} from '@tanstack/react-query';
import dayjs from 'dayjs';
import {useState} from 'react';

import {useServices} from '@/shared/services/Services';

import {BackupError, type Backup} from './Backup';
import {MAX_BACKUP_MEGABYTES, parseBackup, serializeBackup} from './backupFile';
import {readBackupData, restoreBackupData} from './backupStores';
import {describeBackupError} from './describeBackupError';
import {useCurrentRecordCounts, type RecordCounts} from './recordCounts';
import {useBackupStores} from './useBackupStores';

const BYTES_PER_MEGABYTE = 1024 * 1024;

const FAILURE_MESSAGES = {
  save: "Couldn't save the backup. Try again, or choose another location.",
  open: "Couldn't open that file. Nothing was changed.",
  restore: "Couldn't restore the backup. Try again.",
};

interface Operation {
  name: keyof typeof FAILURE_MESSAGES;
  /** Resolves to the success message, if there is one to show. */
  run(): Promise<string | undefined>;
}

interface BackupScreenModel {
  currentCounts: RecordCounts;
  /** A validated backup that awaits the user's confirmation. */
  openedBackup?: Backup;
  pendingOperation?: Operation['name'];
  successMessage?: string;
  errorMessage?: string;
  saveBackup(): void;
  openBackup(): void;
  restoreBackup(backup: Backup): void;
  closeBackup(): void;
}

export function useBackupScreen(): BackupScreenModel {
  const {clock, documentPicker} = useServices();
  const stores = useBackupStores();
  const currentCounts = useCurrentRecordCounts();
  const [openedBackup, setOpenedBackup] = useState<Backup>();
  const mutation = useMutation({mutationFn: ({run}: Operation) => run()});

  async function saveBackup(): Promise<string | undefined> {
    const now = dayjs(clock.now());
    const data = await readBackupData(stores);
    const status = await documentPicker.saveTextFile({
      fileName: `aisleway-backup-${now.format('YYYY-MM-DD')}.json`,
      mimeType: 'application/json',
      text: serializeBackup({createdAt: now.toISOString(), data}),
    });
    return status === 'saved' ? 'Backup saved' : undefined;
  }

  async function openBackup(): Promise<undefined> {
    const file = await documentPicker.pickTextFile(
      MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE,
    );
    if (file.status === 'tooLarge') {
      throw new BackupError('tooLarge');
    }
    if (file.status === 'picked') {
      setOpenedBackup(parseBackup(file.text));
    }
  }

  async function restoreBackup({data}: Backup): Promise<string> {
    setOpenedBackup(undefined);
    await restoreBackupData(stores, data);
    return 'Backup restored';
  }

  return {
    currentCounts,
    openedBackup,
    pendingOperation: mutation.isPending ? mutation.variables.name : undefined,
    successMessage: mutation.data,
    errorMessage: mutation.isError
      ? describeBackupError(
          mutation.error,
          FAILURE_MESSAGES[mutation.variables.name],
        )
      : undefined,
    saveBackup: () => mutation.mutate({name: 'save', run: saveBackup}),
    openBackup: () => mutation.mutate({name: 'open', run: openBackup}),
    restoreBackup: backup =>
      mutation.mutate({name: 'restore', run: () => restoreBackup(backup)}),
    closeBackup: () => setOpenedBackup(undefined),
  };
}
