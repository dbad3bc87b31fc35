import '@/translations';
import { createRoot } from 'react-dom/client';
import '../../app/web/phone.css';
import { Gallery } from './Gallery';

const container = document.getElementById('app');
if (container) createRoot(container).render(<Gallery />);
