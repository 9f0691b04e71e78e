import InboxScreen from "../screens/account/InboxScreen";
import ProfileScreen from "../screens/account/ProfileScreen";
import DamageReportScreen from "../screens/buyer/DamageReportScreen";
import DealViewScreen from "../screens/buyer/DealViewScreen";
import FeedScreen from "../screens/buyer/FeedScreen";
import FiltersScreen from "../screens/buyer/FiltersScreen";
import MakeOfferScreen from "../screens/buyer/MakeOfferScreen";
import MyOffersScreen from "../screens/buyer/MyOffersScreen";
import MyShowingsScreen from "../screens/buyer/MyShowingsScreen";
import OfferScreen from "../screens/buyer/OfferScreen";
import QualificationScreen from "../screens/buyer/QualificationScreen";
import RunNumbersScreen from "../screens/buyer/RunNumbersScreen";
import SavedSearchesScreen from "../screens/buyer/SavedSearchesScreen";
import SavedSearchScreen from "../screens/buyer/SavedSearchScreen";
import ScheduleScreen from "../screens/buyer/ScheduleScreen";
import ShowingScreen from "../screens/buyer/ShowingScreen";
import CodeEntryScreen from "../screens/entry/CodeEntryScreen";
import ContactDetailsScreen from "../screens/entry/ContactDetailsScreen";
import EmailEntryScreen from "../screens/entry/EmailEntryScreen";
import MailLinkScreen from "../screens/entry/MailLinkScreen";
import RoleChoiceScreen from "../screens/entry/RoleChoiceScreen";
import AddTimesScreen from "../screens/reviewer/AddTimesScreen";
import AdviceScreen from "../screens/reviewer/AdviceScreen";
import ApplicantsScreen from "../screens/reviewer/ApplicantsScreen";
import CalendarScreen from "../screens/reviewer/CalendarScreen";
import CompsScreen from "../screens/reviewer/CompsScreen";
import CorrectReportScreen from "../screens/reviewer/CorrectReportScreen";
import DealCalendarScreen from "../screens/reviewer/DealCalendarScreen";
import DealOffersScreen from "../screens/reviewer/DealOffersScreen";
import DealRecordScreen from "../screens/reviewer/DealRecordScreen";
import DealsByStatusScreen from "../screens/reviewer/DealsByStatusScreen";
import DealSearchScreen from "../screens/reviewer/DealSearchScreen";
import DecidedScreen from "../screens/reviewer/DecidedScreen";
import QueueScreen from "../screens/reviewer/QueueScreen";
import ReportEditorScreen from "../screens/reviewer/ReportEditorScreen";
import ReviewDealScreen from "../screens/reviewer/ReviewDealScreen";
import ReviewStatsScreen from "../screens/reviewer/ReviewStatsScreen";
import WholesalerDealsScreen from "../screens/reviewer/WholesalerDealsScreen";
import ConversationScreen from "../screens/shared/ConversationScreen";
import DealDetailScreen from "../screens/wholesaler/DealDetailScreen";
import FixDealScreen from "../screens/wholesaler/FixDealScreen";
import MyDealsScreen from "../screens/wholesaler/MyDealsScreen";
import NewDealScreen from "../screens/wholesaler/NewDealScreen";

const route = (path, component, title, icon) => ({
  path,
  component,
  options: { title, icon },
});

const Profile = route("profile", ProfileScreen, "Profile", "person");
const Conversation = route("messages/:dealId", ConversationScreen, "Messages");
const Inbox = route("inbox", InboxScreen, "Inbox");
const MailLink = route("open", MailLinkScreen, "Open link");

/** Every screen, by who may see it. The navigators and the links are both built from this. */
const ROUTES = {
  signedOut: {
    stack: {
      EmailEntry: route("sign-in", EmailEntryScreen, "Sign in"),
      CodeEntry: route("sign-in/:email", CodeEntryScreen, "Enter your code"),
    },
  },
  joining: {
    stack: {
      RoleChoice: route("join", RoleChoiceScreen, "Join"),
      ContactDetails: route("join/:role", ContactDetailsScreen, "Your details"),
    },
  },
  wholesaler: {
    tabs: {
      MyDeals: route("my-deals", MyDealsScreen, "My Deals", "home"),
      Profile,
    },
    stack: {
      NewDeal: route("drafts/:dealId", NewDealScreen, "New deal"),
      DealDetail: route("my-deals/:dealId", DealDetailScreen, "Deal"),
      Conversation,
      FixDeal: route("my-deals/:dealId/edit", FixDealScreen, "Edit deal"),
      Inbox,
      MailLink,
    },
  },
  reviewer: {
    tabs: {
      Queue: route("queue", QueueScreen, "Queue", "file-tray-full"),
      DealsByStatus: route("records", DealsByStatusScreen, "Deals", "home"),
      Applicants: route("buyers", ApplicantsScreen, "Buyers", "people"),
      Calendar: route("calendar", CalendarScreen, "Calendar", "calendar"),
      Profile,
    },
    stack: {
      ReviewDeal: route("queue/:dealId", ReviewDealScreen, "Review deal"),
      ReportEditor: route(
        "queue/:dealId/:round/report",
        ReportEditorScreen,
        "Damage Report",
      ),
      Conversation,
      Comps: route("queue/:dealId/:round/comps", CompsScreen, "Comps"),
      Advice: route("queue/:dealId/:round/advice", AdviceScreen, "Advice"),
      Decided: route(
        "decided/:dealId/:decision",
        DecidedScreen,
        "Decision sent",
      ),
      DealRecord: route("records/:dealId", DealRecordScreen, "Deal"),
      DealOffers: route("records/:dealId/offers", DealOffersScreen, "Offers"),
      CorrectReport: route(
        "records/:dealId/report",
        CorrectReportScreen,
        "Correct the report",
      ),
      DealSearch: route("search", DealSearchScreen, "Search"),
      WholesalerDeals: route(
        "wholesalers/:wholesalerId",
        WholesalerDealsScreen,
        "Wholesaler",
      ),
      ReviewStats: route("last-30-days", ReviewStatsScreen, "Last 30 days"),
      DealCalendar: route(
        "calendar/:dealId",
        DealCalendarScreen,
        "Showing Calendar",
      ),
      AddTimes: route("calendar/:dealId/add", AddTimesScreen, "Add times"),
      Inbox,
      MailLink,
    },
  },
  applicant: {
    tabs: {
      Feed: route("deals", QualificationScreen, "Deals", "home"),
      Profile,
    },
    stack: { Inbox, MailLink },
  },
  buyer: {
    tabs: {
      Feed: route("deals", FeedScreen, "Deals", "home"),
      SavedSearches: route("saved", SavedSearchesScreen, "Saved", "bookmark"),
      MyShowings: route("showings", MyShowingsScreen, "Showings", "calendar"),
      MyOffers: route("offers", MyOffersScreen, "Offers", "pricetag"),
      Profile,
    },
    stack: {
      Filters: route("filters", FiltersScreen, "Filters"),
      SavedSearch: route("saved/:searchId", SavedSearchScreen, "Edit search"),
      DealView: route("deals/:dealId", DealViewScreen, "Deal"),
      DamageReport: route(
        "deals/:dealId/report",
        DamageReportScreen,
        "Damage Report",
      ),
      RunNumbers: route(
        "deals/:dealId/numbers",
        RunNumbersScreen,
        "Run the numbers",
      ),
      Schedule: route(
        "deals/:dealId/schedule",
        ScheduleScreen,
        "Schedule showing",
      ),
      MakeOffer: route("deals/:dealId/offer", MakeOfferScreen, "Make an offer"),
      Offer: route("offers/:dealId", OfferScreen, "Your offer"),
      Showing: route("showings/:showingId", ShowingScreen, "Showing"),
      Inbox,
      MailLink,
    },
  },
};

export default ROUTES;
