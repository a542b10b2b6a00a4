import { CATALOG_COMMANDS } from './catalogCommands';
import { GOAL_COMMANDS } from './goalCommands';
import { RECORD_COMMANDS } from './recordCommands';
import { RULE_COMMANDS } from './ruleCommands';

// Each command changes the model and returns the thunk that should make the same change in the
// app. It returns undefined when it does not apply. See createStep for the arguments.
export const COMMANDS = {
  ...GOAL_COMMANDS,
  ...RECORD_COMMANDS,
  ...RULE_COMMANDS,
  ...CATALOG_COMMANDS,
};
