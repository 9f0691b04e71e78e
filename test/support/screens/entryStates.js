import { defineStates, tapOn } from "./defineStates.js";

export const ENTRY_STATES = [
  ...defineStates({ audience: "signedOut" }, [
    ["email", "sign-in", "six-digit code"],
    ["email-invalid", "sign-in", "email address", tapOn("Send code")],
    ["code", "sign-in/noah%40gablemark.test?wasSent=true", "Check your email"],
    ["code-earlier", "sign-in/sid%40gablemark.test", "Enter your code"],
  ]),
  ...defineStates({ audience: "joining", user: "Noah" }, [
    ["role", "join", "Which are you?"],
    ["contact", "join/buyer", "How do we reach you?"],
  ]),
  ...defineStates({ audience: "suspended", user: "Sid" }, [
    ["notice", "", "This account is suspended"],
    ["sign-out", "", "Sign out?", tapOn("Sign out")],
  ]),
  ...defineStates({ audience: "applicant", user: "Priya" }, [
    ["pending", "deals", "We’re checking your application"],
    ["profile", "profile", "priya@gablemark.test"],
    ["inbox-empty", "inbox", "Nothing yet"],
  ]),
  ...defineStates({ audience: "applicant", user: "Caleb" }, [
    ["denied", "deals", "more than 90 days old"],
    ["form", "deals", "Target markets", tapOn("Apply again")],
  ]),
  ...Object.entries({
    applicant: "Priya",
    buyer: "Jordan",
    wholesaler: "Dana",
    reviewer: "Renee",
  }).flatMap(([audience, user]) =>
    defineStates({ audience, user }, [
      ["mail-link-refused", "open?kind=unknown", "can’t open that link"],
    ]),
  ),
];
