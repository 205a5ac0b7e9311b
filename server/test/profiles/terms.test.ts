import { expect, test } from "vitest";
import { createTrip } from "../support/crew";
import { useSharedServer } from "../support/serverFixture";
import { createEmailAddress, requestCode, signInByCode } from "../support/signIn";

const server = useSharedServer();

test("the terms of use are public", async () => {
  expect((await server.signedOut.get("/terms")).body).toContain("<h1>Terms of use</h1>");
});

test("a sign-in can accept the terms", async () => {
  const email = createEmailAddress();
  const credentials = { email, code: await requestCode(server, email), hasAcceptedTerms: true };
  const { body } = await server.signedOut.post("/auth/verify", credentials);
  expect(body.profile.hasAcceptedTerms).toBe(true);
});

test("the API works before the terms are accepted", async () => {
  const user = await signInByCode(server, createEmailAddress());
  const trip = await createTrip(user);
  expect(user.profile.hasAcceptedTerms).toBe(false);
  expect((await user.post(`/trips/${trip.id}/messages`, { text: "Hello" })).status).toBe(201);
});

test("an existing user accepts the terms with an edit", async () => {
  const user = await signInByCode(server, createEmailAddress());
  expect((await user.patch("/me", { hasAcceptedTerms: true })).body.hasAcceptedTerms).toBe(true);
});
