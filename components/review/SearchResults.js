import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useDealSearch } from "../../hooks/useDealSearch";
import useNow from "../../hooks/useNow";
import { displayPhone } from "../../utils/people";
import AppText from "../common/AppText";
import Avatar from "../common/Avatar";
import EmptyState from "../common/EmptyState";
import ListRow from "../common/ListRow";
import Loaded from "../common/Loaded";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import TextButton from "../common/TextButton";
import RecordRow from "./RecordRow";

function DealPage({ text, page: { deals, next } }) {
  const now = useNow();
  const [showsNextPage, setShowsNextPage] = useState(false);
  return (
    <>
      <RowGroup>
        {deals.map((deal) => (
          <RecordRow key={deal.id} deal={deal} now={now} />
        ))}
      </RowGroup>
      {next && showsNextPage && <LaterDealPage text={text} after={next} />}
      {next && !showsNextPage && (
        <TextButton
          centered
          label="Show older deals"
          onPress={() => setShowsNextPage(true)}
        />
      )}
    </>
  );
}

function LaterDealPage({ text, after }) {
  return (
    <Loaded queryResult={useDealSearch(text, after)} rows={1}>
      {(page) =>
        page.deals.length > 0 ? (
          <DealPage text={text} page={page} />
        ) : (
          <AppText align="center">No older deal matches.</AppText>
        )
      }
    </Loaded>
  );
}

function WholesalerMatches({ page: { wholesalers, hasMoreWholesalers } }) {
  const navigation = useNavigation();
  return (
    <Section title="Wholesalers">
      <RowGroup>
        {wholesalers.map(({ id, name, phone }) => (
          <ListRow
            key={id}
            strong
            leading={<Avatar name={name} />}
            title={name}
            subtitle={displayPhone(phone)}
            onPress={() =>
              navigation.navigate("WholesalerDeals", { wholesalerId: id })
            }
          />
        ))}
      </RowGroup>
      {hasMoreWholesalers && (
        <AppText variant="caption">
          Not listed? Type more of their name or phone number.
        </AppText>
      )}
    </Section>
  );
}

function Matches({ text, page }) {
  if (page.deals.length === 0 && page.wholesalers.length === 0)
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title="Nothing matches"
        text="Try fewer words, or only the start of the street’s name."
      />
    );
  return (
    <>
      {page.wholesalers.length > 0 && <WholesalerMatches page={page} />}
      {page.deals.length > 0 && (
        <Section title="Deals, latest first">
          <DealPage key={text} text={text} page={page} />
        </Section>
      )}
    </>
  );
}

function SearchResults({ text }) {
  return (
    <Loaded queryResult={useDealSearch(text)}>
      {(page) => <Matches text={text} page={page} />}
    </Loaded>
  );
}

export default SearchResults;
