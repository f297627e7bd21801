// The browser's entry point: the real app and engine, on a virtual phone.

import '@fontsource-variable/inter/index.css';
import { createRoot } from 'react-dom/client';
import Preview from './preview/Preview';
import { phone, switchOn } from './preview/previewPhone';

await switchOn();
createRoot(document.getElementById('root')!).render(<Preview />);
window.phone = phone;
