import { LOCAL_AUTHOR_ID } from "@hopperwise/core";
import { applyMembers, findAuthorName } from "./householdLink.js";

const OWNER = { userId: "user-1", displayName: "Downstairs", role: "owner" };
const MEMBER = { userId: "user-2", displayName: "Upstairs", role: "member" };
const LINK = { members: [MEMBER, OWNER], formerMembers: [] };

test("findAuthorName attributes a record from before the household to the owner", () => {
  expect(findAuthorName(LINK, LOCAL_AUTHOR_ID)).toBe("Downstairs");
});

test("findAuthorName still names a member who has left", () => {
  expect(findAuthorName(applyMembers(LINK, [OWNER]), MEMBER.userId)).toBe("Upstairs");
});

test("findAuthorName returns null outside a household", () => {
  expect(findAuthorName(null, LOCAL_AUTHOR_ID)).toBeNull();
});

test("applyMembers removes a member who has rejoined from formerMembers", () => {
  const link = applyMembers(applyMembers(LINK, [OWNER]), [OWNER, MEMBER]);

  expect(link.formerMembers).toEqual([]);
});
