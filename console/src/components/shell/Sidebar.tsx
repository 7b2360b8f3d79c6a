import { Avatar, Text, UnstyledButton } from '@mantine/core';
import { mdiLogout } from '@mdi/js';
import { Fragment } from 'react';
import { NavLink } from 'react-router';

import { useInboxPolling } from '@/api/inbox';
import { useSignOut } from '@/api/session';
import { Icon } from '@/components/common/Icon';
import { useSession } from '@/hooks/useSession';
import type { Section } from '@/navigation/section';
import { listSectionGroups } from '@/navigation/sections';
import { showError } from '@/utils/notifications';
import { ROLE_LABELS, TIP_OFF_ROLES } from '@/utils/roles';
import { formatNumber } from '@/utils/text';

import { Brand } from './Brand';
import classes from './Sidebar.module.css';

export function Sidebar() {
  const { name, role } = useSession();
  const summary = useInboxPolling(TIP_OFF_ROLES.includes(role)).data;
  const signOut = useSignOut();

  return (
    <nav aria-label="Main" className={classes.sidebar}>
      <div className={classes.brand}>
        <Brand />
      </div>
      <div className={classes.sections}>
        {listSectionGroups(role).map(({ heading, sections }) => (
          <Fragment key={heading ?? ''}>
            {heading && <div className={classes.heading}>{heading}</div>}
            {sections.map((section) => (
              <SectionLink
                key={section.path}
                section={section}
                openCount={section.countKey && summary?.[section.countKey]?.open}
              />
            ))}
          </Fragment>
        ))}
      </div>
      <div className={classes.footer}>
        <NavLink to="/account" title="My account" className={`${classes.link} ${classes.account}`}>
          <Avatar name={name} size={32} color="gray.9" variant="filled" aria-hidden />
          <div className={classes.label}>
            <Text size="sm" fw={700} lh={1.3} c="white" truncate>
              {name}
            </Text>
            <Text size="xs" lh={1.3}>
              {ROLE_LABELS[role]}
            </Text>
          </div>
        </NavLink>
        <UnstyledButton
          aria-label="Sign out"
          title="Sign out"
          className={classes.link}
          onClick={() => signOut.mutate(undefined, { onError: showError })}
        >
          <Icon path={mdiLogout} size={22} />
        </UnstyledButton>
      </div>
    </nav>
  );
}

interface SectionLinkProps {
  section: Section;
  openCount?: number;
}

function SectionLink({ section, openCount = 0 }: SectionLinkProps) {
  return (
    <NavLink to={section.path} title={section.label} className={classes.link}>
      <Icon path={section.icon} size={22} />
      <span className={classes.label}>{section.label}</span>
      {openCount > 0 && <span className={classes.count}>{formatNumber(openCount)}</span>}
    </NavLink>
  );
}
