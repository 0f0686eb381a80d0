export const problems = {
  field: {
    required: 'Please fill this in.',
    too_long: 'This is too long. There is room for {{max}} characters.',
    bad_email: 'Type a whole e-mail address, such as anna@example.com.',
    own_address: 'That is your own address. Name someone else.',
    named_twice: 'This address is already in the list.',
    not_the_same: 'This is not quite the same. Type it as it is written here.',
    bad_code: 'The code has six digits.',
    bad_address: 'Type the server’s address, such as palace.example.com.',
    bad_date: 'That is not a date we know. Write it like 1962, July 1962 or 14 July 1962.',
    bad_year: 'Write a year that has begun, with four digits, such as 1938.',
    years_reversed: 'This is before the year of birth.',
    unclear_order:
      'Either number could be the month. Write the month as a word, such as 3 April 1962.',
    unclear_century: 'Write the year with four digits, such as 1962.',
  },
  problem: {
    network: 'The palace can’t be reached. Check your connection and try again.',
    invalid_input: 'Something here could not be accepted. Check what you typed.',
    sign_in_invalid:
      'This code or link is wrong, or has been used already. Check it, or ask for a new one.',
    sign_in_expired: 'This code or link has expired. Ask for a new one.',
    passkey_unknown:
      'This passkey no longer opens an account here. Sign in with your e-mail address.',
    passkey_failed: 'The passkey did not work. Try again. You can always sign in by e-mail.',
    passkey_exists: 'This device already has a passkey for your account.',
    too_many_passkeys: 'An account can have 20 passkeys. Remove one first.',
    signed_out: 'You have been signed out. Please sign in again.',
    no_access: 'This is no longer here, or it has not been shared with you.',
    not_allowed: 'You may not do that here. Ask the palace’s owner.',
    not_found: 'That could not be found. It may have been deleted.',
    room_full:
      'This room is full: all its {{slots}} places are taken. Add a room, or choose another.',
    not_empty: 'Memories hang here. It can be deleted once it is empty.',
    bin_full:
      'Recently deleted is full. Its oldest memories must be erased for good first, which only the palace’s owner can do.',
    last_wing: 'A palace needs one wing, so this one cannot be deleted.',
    version_conflict: 'This memory was changed while you were writing. Your text is still here.',
    upload_incomplete: 'The file did not arrive whole. Try again.',
    quota_exceeded:
      'The palace has too little storage left for this file. Make room by deleting a memory, or ask whoever runs the server for the Keeper plan.',
    file_too_large:
      'This file is too large. A photo may be up to 25 MB, and a video or voice note up to 500 MB.',
    file_empty: 'This file is empty. Choose another.',
    file_unsupported:
      'This kind of file can’t be used here. Choose a photo or a video, or a sound recording for a voice note.',
    file_damaged: 'This file is damaged or cut short. Try another copy of it.',
    file_too_long: 'This is too long. A video may last 5 minutes, and a voice note 10.',
    too_many_pixels: 'This photo has too many pixels. Choose a smaller copy.',
    years_reversed: 'The year of death is before the year of birth.',
    keeper_only: 'This is part of the Keeper plan.',
    too_many_interviews: 'This palace holds as many interviews as it can.',
    too_many_people: 'That is too many people. A memory can name 100, and a palace can hold 2,000.',
    relation_self: 'Nobody can be their own relative or friend.',
    relation_cycle:
      'That would make someone their own ancestor. Check who is the parent and who is the child.',
    relation_conflict:
      'They are already related in a way that rules this out. Remove that link first.',
    portrait_not_photo: 'A portrait has to be a photo. Choose another file.',
    invite_self: 'That is you. As the owner, you can already enter every room.',
    legacy_self: 'That is your own address. Name someone else.',
    legacy_not_active: 'This legacy plan is not active, so nothing can be confirmed.',
    too_many_namings: 'You have named many people today. Try again tomorrow.',
    invite_corridor:
      'A corridor has no visitors of its own. Invite them to a room, and they can walk its corridor too.',
    invite_other_address:
      'This invitation is for another e-mail address. Sign in with the address that it was sent to.',
    invite_expired: 'This invitation has expired. Ask for a new invitation.',
    invite_closed: 'This invitation has been used or withdrawn. Ask for a new invitation.',
    too_many_invites: 'You have sent many invitations today. Try again tomorrow.',
    rate_limited: 'That was a lot of tries. Wait a few minutes and try again.',
    internal: 'Something went wrong on our side. Please try again.',
    mail_failed: 'The e-mail could not be sent. Try again in a moment.',
    busy: 'The palace is busy. Try again in a moment.',
  },
};
