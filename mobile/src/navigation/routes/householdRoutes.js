import { AccountScreen } from "../../screens/household/account/AccountScreen.jsx";
import { DisplayNameSheet } from "../../screens/household/account/DisplayNameSheet.jsx";
import { HouseholdScreen } from "../../screens/household/HouseholdScreen.jsx";
import { JoinHouseholdScreen } from "../../screens/household/join/JoinHouseholdScreen.jsx";
import { ProScreen } from "../../screens/household/pro/ProScreen.jsx";
import { LoginCodeScreen } from "../../screens/household/signIn/LoginCodeScreen.jsx";
import { SignInScreen } from "../../screens/household/signIn/SignInScreen.jsx";

// A member, or an owner with a new phone, gets the household's data instead of doing setup.
const phases = ["setup", "main"];

export const HOUSEHOLD_ROUTES = [
  { name: "Household", component: HouseholdScreen, titleKey: "household.title", phases },
  { name: "SignIn", component: SignInScreen, titleKey: "signIn.title", phases },
  { name: "LoginCode", component: LoginCodeScreen, titleKey: "signIn.title", phases },
  { name: "Pro", component: ProScreen, titleKey: "pro.title", phases },
  {
    name: "JoinHousehold",
    component: JoinHouseholdScreen,
    titleKey: "joinHousehold.title",
    phases,
  },
  { name: "Account", component: AccountScreen, titleKey: "account.title", phases },
  { name: "DisplayName", component: DisplayNameSheet, isSheet: true, phases },
];
