import { createRoot } from 'react-dom/client';
import './frame.css';
import { PhoneFrame } from './PhoneFrame';

createRoot(document.getElementById('root')!).render(<PhoneFrame />);
