import { configure } from 'arktype/config';

// The content security policy forbids compiling code at run time.
configure({ jitless: true });
