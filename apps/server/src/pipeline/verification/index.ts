export { collectNumbers } from './numbers.js';
export { createPlaceholder, replacePlaceholders } from './placeholders.js';
export { verifyLanguage } from './verify-language.js';
export { verifyReply, type ReplyConstraints, type Violation } from './verify-reply.js';
