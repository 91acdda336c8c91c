import { z } from 'zod';
import { readDatabaseUrl } from '../config.js';
import { withConnection } from '../db/administration.js';
import { grantRole } from '../features/users/queries.js';
import { emailSchema, roleSchema } from '../features/users/schemas.js';
import { OperatorError } from '../lib/OperatorError.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const parsedArguments = z.tuple([emailSchema, roleSchema]).safeParse(process.argv.slice(2));
  if (!parsedArguments.success) {
    throw new OperatorError(`Usage: npm run grant:role -- EMAIL ${roleSchema.options.join('|')}`);
  }
  const [email, role] = parsedArguments.data;

  const user = await withConnection(readDatabaseUrl(), (client) => grantRole(client, email, role));
  if (!user) {
    throw new OperatorError(`No account has the address ${email}: it must sign in once first`);
  }
  console.log(`${email} has the roles ${user.roles.join(', ')}.`);
});
