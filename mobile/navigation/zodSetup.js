import { z } from 'zod';

// Zod would try `new Function`, which the web page's security policy forbids and reports.
z.config({ jitless: true });
