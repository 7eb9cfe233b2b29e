import {z} from 'zod';

// The content security policy forbids the `new Function` with which zod compiles schemas.
z.config({jitless: true});
