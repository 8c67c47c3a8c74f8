// The app's Hermes has `atob` and `btoa`. The older stand-alone VM does not.
import { Buffer } from 'buffer';

globalThis.atob = (base64) => Buffer.from(base64, 'base64').toString('latin1');
globalThis.btoa = (binaryString) => Buffer.from(binaryString, 'latin1').toString('base64');
