export default {
  title: 'Members',
  count_one: '1 member',
  count_other: '{{count}} members',
  you: '{{role}} (you)',
  roles: { engineer: 'Engineer', manager: 'Manager' },
  add: {
    email: 'Email',
    hint: 'They sign in under Enterprise with this address. No invitation is sent.',
    role: 'Role',
    action: 'Add member',
    done: '{{email}} added',
  },
  remove: {
    action: 'Remove {{email}}',
    title: 'Remove this member?',
    message: '{{email}} is signed out everywhere. What they have uploaded stays.',
    self: 'You are signed out everywhere, and only another manager can add you back.',
    confirm: 'Remove',
  },
} as const;
