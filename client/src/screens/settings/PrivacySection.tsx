import downloadIcon from "@iconify-icons/mdi/download-outline";
import openIcon from "@iconify-icons/mdi/open-in-new";
import { useNavigation } from "@react-navigation/native";
import { useMutation, useQuery } from "@tanstack/react-query";
import { formatCount } from "@trailmuster/contract/pluralize";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { Switch } from "@/components/controls/Switch";
import { Icon } from "@/components/images/Icon";
import { CardList } from "@/components/layout/Card";
import { Section } from "@/components/layout/Section";
import { ListRow } from "@/components/lists/ListRow";
import { getErrorMessage } from "@/core/errorMessage";
import { useApi } from "@/hooks/useApi";
import { useOpenLegalPage } from "@/hooks/useOpenLegalPage";
import { useProfile } from "@/hooks/useSession";
import { useShareFile } from "@/hooks/useShareFile";
import { useTheme } from "@/hooks/useTheme";
import { useToast } from "@/hooks/useToast";
import { fetchDataExport } from "@/services/api/account";
import { isCrashReportingEnabled, setCrashReportingEnabled } from "@/services/api/crashReports";

function CrashReportsRow(): ReactNode {
  const showToast = useToast();
  const setting = useQuery({ queryKey: ["crashReporting"], queryFn: isCrashReportingEnabled });
  const save = useMutation({
    mutationFn: setCrashReportingEnabled,
    onSuccess: () => setting.refetch(),
    onError: () => showToast({ message: "That setting couldn't be saved on this device." }),
  });
  return (
    <ListRow
      title="Crash reports"
      subtitle="Anonymous, and without anything you wrote"
      control={
        setting.isSuccess && (
          <Switch label="Crash reports" checked={setting.data} onChange={save.mutate} />
        )
      }
    />
  );
}

function DataExportRow(): ReactNode {
  const api = useApi();
  const showToast = useToast();
  const shareFile = useShareFile();
  const { colors } = useTheme();
  const download = useMutation({
    mutationFn: () => fetchDataExport(api),
    onSuccess: data =>
      shareFile({
        name: "trailmuster-data.json",
        mimeType: "application/json",
        text: JSON.stringify(data, null, 2),
      }),
    onError: error => showToast({ message: getErrorMessage(error) }),
  });
  return (
    <ListRow
      title="Download my data"
      trailing={
        download.isPending ? (
          <ActivityIndicator aria-label="Downloading" color={colors.accent} />
        ) : (
          <Icon icon={downloadIcon} size={20} />
        )
      }
      onPress={() => {
        if (!download.isPending) download.mutate();
      }}
    />
  );
}

export function PrivacySection(): ReactNode {
  const navigation = useNavigation();
  const blockedCount = useProfile().blockedUsers.length;
  const openPrivacyPage = useOpenLegalPage("privacy");
  const openTerms = useOpenLegalPage("terms");
  return (
    <Section title="Privacy">
      <CardList>
        <CrashReportsRow />
        <ListRow
          title="Blocked people"
          subtitle={blockedCount > 0 ? formatCount(blockedCount, "person", "people") : undefined}
          onPress={() => navigation.navigate("BlockedUsers")}
        />
        <DataExportRow />
        <ListRow
          title="Privacy policy and contact"
          trailing={<Icon icon={openIcon} size={20} />}
          onPress={openPrivacyPage}
        />
        <ListRow
          title="Terms of use"
          trailing={<Icon icon={openIcon} size={20} />}
          onPress={openTerms}
        />
      </CardList>
    </Section>
  );
}
