import './styles/base.css';
import './styles/controls.css';
import './styles/layout.css';

import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';

import mark from '../assets/mark.svg';
import { t } from './browser/locale';
import { followColorScheme } from './browser/theme';
import { Editor } from './components/Editor';

document.documentElement.lang = t.language;
document.title = t('editor.title');
followColorScheme();

createRoot(document.getElementById('root') as HTMLElement).render(
  <StrictMode>
    <link rel="icon" href={mark} />
    <Editor />
  </StrictMode>,
);
