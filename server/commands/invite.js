import { Command, Option } from 'commander';
import { roles } from '../../src/domain/roles.js';
import { inviteMember, listCrew, resetMember } from '../services/crew.js';
import { chooseOrganisation } from '../services/organisations.js';
import {
  dataOption,
  orgOption,
  printInvite,
  urlOption,
  withBackend,
} from './options.js';

export const invite = new Command('invite')
  .description('invite a crew member, or let a present one set a new password')
  .argument('<e-mail>')
  .option('--name <name>', 'a new member’s name')
  .addOption(
    new Option('--role <role>', 'a new member’s role')
      .choices(roles)
      .default('packer'),
  )
  .addOption(orgOption())
  .addOption(urlOption())
  .addOption(dataOption())
  .action((email, options) =>
    withBackend(options, async backend => {
      const { id: orgId } = await chooseOrganisation(backend, options.org);
      const present = (await listCrew(backend, orgId)).find(
        member => member.email === email.toLowerCase() && !member.removed,
      );
      const { name = '', role } = options;
      const { inviteUrl } = present
        ? await resetMember(backend, orgId, present.id)
        : await inviteMember(backend, orgId, { name, email, role });
      if (present) {
        console.log(
          `${present.name} is in the crew already, as ${present.role}.`,
        );
      }
      printInvite(email, inviteUrl, options);
    }),
  );
