import { Command } from 'commander';
import { createOrganisation } from '../services/organisations.js';
import { dataOption, printInvite, urlOption, withBackend } from './options.js';

export const org = new Command('org')
  .description('make an organisation and invite its first admin')
  .argument('<name>', 'the carrier’s name')
  .requiredOption('--admin <e-mail>', 'the first admin’s e-mail')
  .requiredOption('--admin-name <name>', 'the first admin’s name')
  .option('--dot <number>', 'the carrier’s USDOT number')
  .option('--address <text>', 'the carrier’s address, for its paperwork')
  .option('--phone <number>', 'the carrier’s phone, for its paperwork')
  .addOption(urlOption())
  .addOption(dataOption())
  .action((name, options) =>
    withBackend(options, async backend => {
      const { organisation, user, inviteUrl } = await createOrganisation(
        backend,
        {
          name,
          dotNumber: options.dot,
          address: options.address,
          phone: options.phone,
        },
        { name: options.adminName, email: options.admin },
      );
      console.log(`Made ${organisation.name}, with id ${organisation.id}.`);
      printInvite(user.email, inviteUrl, options);
    }),
  );
