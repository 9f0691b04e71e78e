import { useScrollToTop } from "@react-navigation/native";
import { Children, useEffect, useRef } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import theme from "../../styles/theme";
import Loaded from "../common/Loaded";
import { Divider } from "../common/RowGroup";
import Section from "../common/Section";
import Skeleton from "../common/Skeleton";
import { Column } from "../common/Stack";
import { KEYBOARD_SCROLL_PROPS } from "./FormScrollView";
import Page from "./Page";
import { useBottomRoom } from "./Screen";
import ScreenFrame from "./ScreenFrame";

const flatten = (sections) =>
  sections.flatMap(({ title, rows }) =>
    rows.map((row, at) => ({
      row,
      title,
      isFirst: at === 0,
      isLast: at === rows.length - 1,
    })),
  );

/**
 * A screen for a list of any length: only the rows near the viewport are mounted.
 * `sections` is [{ title, rows }], drawn from `queryResult`. Rows join into
 * one card a section, unless they are `loose` cards of their own. A new `scrollKey`
 * scrolls to the top.
 */
function ListScreen({
  queryResult,
  sections,
  renderRow,
  loose,
  empty,
  after,
  lead = true,
  scrollKey,
  children,
  ...frame
}) {
  const paddingBottom = useBottomRoom(frame);
  const entries = flatten(sections);
  const listRef = useRef(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);

  const renderEntry = ({ item: { row, title, isFirst, isLast }, index }) => (
    <View style={[styles.column, loose && styles.loose]}>
      {isFirst && Boolean(title) && (
        <Section
          title={title}
          style={index > 0 ? styles.laterHeading : styles.firstHeading}
        />
      )}
      <View
        style={
          !loose && [
            styles.joined,
            isFirst && styles.top,
            isLast && styles.bottom,
          ]
        }
      >
        {!loose && !isFirst && <Divider />}
        {renderRow(row)}
      </View>
    </View>
  );

  return (
    <ScreenFrame {...frame}>
      <FlatList
        ref={listRef}
        tabIndex={0}
        data={entries}
        keyExtractor={({ row }) => row.id}
        renderItem={renderEntry}
        windowSize={7}
        // Android dismisses a sheet when the header or row that renders it is detached.
        removeClippedSubviews={false}
        onEndReached={() => queryResult.hasMore && queryResult.loadMore()}
        onEndReachedThreshold={0.5}
        {...KEYBOARD_SCROLL_PROPS}
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={
          <Page
            lead={lead}
            style={
              Children.toArray(children).length > 0
                ? styles.intro
                : styles.noIntro
            }
          >
            {children}
          </Page>
        }
        ListFooterComponent={
          <Column
            style={[styles.column, entries.length > 0 && styles.afterRows]}
          >
            {queryResult.hasMore ? (
              <Skeleton rows={1} label="Loading more" />
            ) : (
              <Loaded queryResult={queryResult}>
                {() => entries.length === 0 && empty}
              </Loaded>
            )}
            {after}
          </Column>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  column: { ...theme.column, paddingHorizontal: theme.space.lg },
  intro: { paddingBottom: theme.space.md },
  noIntro: { paddingBottom: 0 },
  loose: { paddingBottom: theme.space.md },
  afterRows: { paddingTop: theme.space.md },
  firstHeading: { marginTop: theme.space.xs },
  laterHeading: { marginTop: theme.space.lg },
  joined: {
    paddingHorizontal: theme.space.lg,
    backgroundColor: theme.color.card,
    borderColor: theme.color.divider,
    borderLeftWidth: theme.size.line,
    borderRightWidth: theme.size.line,
  },
  top: {
    borderTopWidth: theme.size.line,
    borderTopLeftRadius: theme.radius.card,
    borderTopRightRadius: theme.radius.card,
  },
  bottom: {
    borderBottomWidth: theme.size.line,
    borderBottomLeftRadius: theme.radius.card,
    borderBottomRightRadius: theme.radius.card,
  },
});

export default ListScreen;
