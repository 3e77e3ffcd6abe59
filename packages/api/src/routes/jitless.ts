import { configure } from 'arktype/config';

// Our pages' content security policy forbids compiling code at run time, as arktype otherwise does.
if ('document' in globalThis) configure({ jitless: true });
