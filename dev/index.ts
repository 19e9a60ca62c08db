// Metro resolves this to registerApp.native.ts for a phone, and to registerApp.tsx for a browser.
import './registerApp';
