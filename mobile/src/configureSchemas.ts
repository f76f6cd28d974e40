import * as z from 'zod';

// Otherwise zod compiles its parsers with eval, which the web app's content policy forbids.
z.config({ jitless: true });
