import { useState, type DragEvent } from 'react';

import { checkBackupSize, type BackupRefusal } from '@/domain/backup/read';
import { refuse, type Result } from '@/domain/result';
import { explainBackupRefusal } from '@/lib/i18n/backupRefusals';

import { computerZone, t, ZoneContext } from '../browser/locale';
import { downloadJson } from '../browser/output';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { openCopy, toJsonText, type WorkingCopy } from '../workingCopy';
import { FileButton, Notice } from './controls';
import { Welcome } from './Welcome';
import { Workspace } from './Workspace';

interface OpenFile {
  /** Tells one opening from the next, also of the same file. */
  key: number;
  name: string;
  copy: WorkingCopy;
  lastSaved: WorkingCopy;
  wasDownloaded: boolean;
}

export function Editor() {
  const [file, setFile] = useState<OpenFile>();
  const [refusal, setRefusal] = useState<BackupRefusal>();
  const hasChanges = file?.copy !== file?.lastSaved;
  const mayDiscard = useDiscardGuard(hasChanges);

  async function open(picked: File | undefined) {
    if (!picked) return;
    const copy = await readFile(picked);
    setRefusal(copy.ok ? undefined : copy.refusal);
    if (!copy.ok || !mayDiscard()) return;
    setFile({
      key: (file?.key ?? 0) + 1,
      name: picked.name,
      copy: copy.value,
      lastSaved: copy.value,
      wasDownloaded: false,
    });
  }

  function save(openFile: OpenFile) {
    downloadJson(
      openFile.name.replace(/(-edited)?(\.json)?$/i, '-edited.json'),
      toJsonText(openFile.copy),
    );
    setFile({ ...openFile, lastSaved: openFile.copy, wasDownloaded: true });
  }

  function drop(event: DragEvent) {
    event.preventDefault();
    void open(event.dataTransfer.files[0]);
  }

  return (
    <div className="page" onDragOver={(event) => event.preventDefault()} onDrop={drop}>
      <header className="top-bar">
        <span className="mark" />
        <h1>{t('editor.title')}</h1>
        {file && (
          <>
            <span className="muted fill">{file.name}</span>
            {hasChanges && <span className="unsaved">{t('editor.unsaved')}</span>}
            <FileButton label={t('editor.openAnother')} onPick={open} />
            <button className="primary" onClick={() => save(file)}>
              {t('editor.save')}
            </button>
          </>
        )}
      </header>
      <main>
        {refusal && <Notice variant="danger" text={explainBackupRefusal(t, refusal)} />}
        {file?.wasDownloaded && !hasChanges && <Notice text={t('editor.downloaded')} />}
        {file ? (
          <ZoneContext value={file.copy.backup.settings.zone ?? computerZone}>
            <Workspace
              key={file.key}
              copy={file.copy}
              onChange={(copy) => setFile({ ...file, copy })}
            />
          </ZoneContext>
        ) : (
          <Welcome onPick={open} />
        )}
      </main>
    </div>
  );
}

async function readFile(file: File): Promise<Result<WorkingCopy, BackupRefusal>> {
  const tooLarge = checkBackupSize(file.size);
  if (tooLarge) return refuse(tooLarge);
  const content = await file.arrayBuffer().catch(() => null);
  return content ? openCopy(new Uint8Array(content)) : refuse({ kind: 'unreadable' });
}
