import { FileButton } from './controls';
import { t } from '../browser/locale';

export function Welcome({ onPick }: { onPick: (file: File | undefined) => void }) {
  return (
    <section className="card welcome">
      <h2>{t('editor.welcome')}</h2>
      <ol>
        <li>{t('editor.stepExport')}</li>
        <li>{t('editor.stepCorrect')}</li>
        <li>{t('editor.stepRestore')}</li>
      </ol>
      <div className="drop-zone">
        <FileButton className="primary" label={t('editor.open')} onPick={onPick} />
        <span className="muted">{t('editor.orDrop')}</span>
      </div>
      <p className="muted">{t('editor.private')}</p>
    </section>
  );
}
